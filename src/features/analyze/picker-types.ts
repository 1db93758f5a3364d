// An MP4 or MOV counts as video, even when it holds only sound.
export const PICKER_TYPES = ['audio/*', 'video/mp4', 'video/quicktime'];
