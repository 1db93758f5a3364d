export const PICKER_TYPES = ['audio/*'];
