import { startUp } from './start-up';

void startUp();
