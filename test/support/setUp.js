import './cleanUp.js';
import { mendGarbledStreams } from '../../dev/backEnd/mendGarbledStreams.js';

mendGarbledStreams();
