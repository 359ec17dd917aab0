import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import useServices from '../hooks/useServices.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import Page from './Page.js';

const Crashed = ({ onBack }) => {
  const { resetBoundary } = useErrorBoundary();
  const footer = (
    <>
      {onBack && <Button label="Go back" onPress={onBack} />}
      <Button kind="main" label="Try again" onPress={resetBoundary} />
    </>
  );

  return (
    <Page footer={footer}>
      <EmptyState
        icon="lightbulb-alert-outline"
        title="This screen stopped working"
        message="Your saved work, drafts and unsent photos are safe."
      />
    </Page>
  );
};

/** Reports an error in its children, and shows a way on in their place. */
const CrashBoundary = ({ onBack, children }) => {
  const { crashReporter } = useServices();

  return (
    <ErrorBoundary
      fallback={<Crashed onBack={onBack} />}
      onError={error => crashReporter.report(error)}
    >
      {children}
    </ErrorBoundary>
  );
};

export default CrashBoundary;
