import { removeTempFolders } from './device';

afterAll(removeTempFolders);
