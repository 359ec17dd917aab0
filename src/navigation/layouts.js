import CrashBoundary from '../controls/CrashBoundary.js';
import ProjectGate from './ProjectGate.js';

export const guardedLayout = ({ navigation, children }) => (
  <CrashBoundary onBack={navigation.canGoBack() && navigation.goBack}>
    {children}
  </CrashBoundary>
);

export const projectLayout = ({ navigation, route, children }) =>
  guardedLayout({
    navigation,
    children: (
      <ProjectGate projectId={route.params.projectId}>{children}</ProjectGate>
    ),
  });
