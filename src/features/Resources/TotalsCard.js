import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { counted, dotted } from '../../../domain/wording.js';
import Text from '../../controls/Text.js';
import { outline, space } from '../../theme/measures.js';

const TotalsCard = ({ totals, isGrandTotal = false }) => {
  const styles = useStyles();

  return (
    <View accessible style={[styles.card, isGrandTotal && styles.grand]}>
      <Text kind="strong">
        {isGrandTotal ? 'Total' : dotted(totals.name, totals.code)}
      </Text>
      <View style={styles.figures}>
        <Text kind="figure">{counted(totals.lampCount, 'lamp')}</Text>
        <Text kind="figure">{totals.kilowatts} kW</Text>
      </View>
      {totals.types.map(({ name, count }) => (
        <View key={name} style={styles.type}>
          <Text color="muted" style={styles.typeName}>
            {name}
          </Text>
          <Text>{count.toLocaleString('en')}</Text>
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: {
    ...outline,
    gap: space.xs,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    padding: space.md,
    backgroundColor: colors.panel,
    borderColor: colors.rule,
  },
  grand: { borderColor: colors.ink },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  type: {
    flexDirection: 'row',
    gap: space.lg,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  typeName: { flex: 1 },
}));

export default TotalsCard;
