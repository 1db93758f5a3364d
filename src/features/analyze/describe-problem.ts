import type { TFunction } from 'i18next';

import { MAX_FILE_GB, MIN_SECONDS } from '@/core/audio/limits';

import type { FileProblem } from './file-to-song';

const LIMITS = { seconds: MIN_SECONDS, gigabytes: MAX_FILE_GB };

export const describeProblem = (problem: FileProblem, t: TFunction) => ({
  title: t(`analyze.problems.${problem}.title`, LIMITS),
  hint: t(`analyze.problems.${problem}.hint`, LIMITS),
});
