import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { anonymousError } from './anonymousError.js';

export const startCrashReporter = () => {
  const crashlytics = getCrashlytics();

  // That call installed a global handler that sends an error's message, and
  // then hands the error to React Native, whose native crash repeats it.
  const handleUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaught(anonymousError(error), isFatal),
  );

  return { report: error => recordError(crashlytics, anonymousError(error)) };
};
