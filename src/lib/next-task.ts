import { wait } from './promises';

export const nextTask = () => wait(0);
