import { makeStyles } from '@rneui/themed';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../../domain/wording.js';
import Button from '../../controls/Button.js';
import Notice from '../../controls/Notice.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useOpen from '../../hooks/useOpen.js';
import useRecords from '../../hooks/useRecords.js';
import useServices from '../../hooks/useServices.js';
import { column, space } from '../../theme/measures.js';
import ProjectFrame from '../Projects/ProjectFrame.js';
import PointList from './PointList.js';
import PointMap from './PointMap.js';

const StreetProjectScreen = () => {
  const styles = useStyles();
  const open = useOpen();
  const hasMap = Boolean(useServices().MapView);
  const points = useRecords('points');
  const [showsList, setShowsList] = useState(!hasMap);
  const region = useRef(null);

  const noteRegion = useCallback(shown => {
    region.current = shown;
  }, []);
  const openPoint = record =>
    open('PointForm', { record, region: region.current });

  const tools = [
    hasMap && {
      label: 'Map',
      icon: 'map',
      selected: !showsList,
      onPress: () => setShowsList(false),
    },
    {
      label: 'List',
      icon: 'format-list-bulleted',
      selected: showsList,
      onPress: () => setShowsList(true),
    },
    {
      label: 'Templates',
      icon: 'content-copy',
      onPress: () => open('Templates'),
    },
  ].filter(Boolean);

  return (
    <ProjectFrame
      size={points.loaded && counted(points.rows.length, 'point')}
      tools={tools}
      footer={<Button kind="main" label="+ Point" onPress={openPoint} />}
    >
      <WhenLoaded lists={[points]}>
        <View style={styles.views}>
          {hasMap && (
            // Kept under the list, so that it stays where the worker left it.
            <View
              collapsable={false}
              aria-hidden={showsList}
              style={[StyleSheet.absoluteFill, showsList && styles.covered]}
            >
              <PointMap
                points={points.rows}
                onOpen={openPoint}
                onRegion={noteRegion}
              />
            </View>
          )}
          {showsList && (
            <View style={styles.list}>
              {!hasMap && (
                <View style={styles.notice}>
                  <Notice
                    tone="info"
                    message="This build has no maps key, so there is no map."
                  />
                </View>
              )}
              <PointList points={points.rows} onOpen={openPoint} />
            </View>
          )}
        </View>
      </WhenLoaded>
    </ProjectFrame>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  views: { flex: 1 },
  covered: { pointerEvents: 'none' },
  list: { flex: 1, backgroundColor: colors.ground },
  notice: { ...column, paddingHorizontal: space.lg, paddingTop: space.md },
}));

export default StreetProjectScreen;
