import { mendGarbledStreams } from '../../dev/backEnd/mendGarbledStreams.js';

// For tests that listen to Firestore. When the emulator garbles a stream, a
// write that lands as that stream is dropped fails too, so these tests get a
// second try. The first failure is still printed.
mendGarbledStreams();
jest.retryTimes(1, { logErrorsBeforeRetry: true });
