// Some providers report an M4A as video, or any song as plain bytes.
export const PICKER_TYPES = ['audio/*', 'video/mp4', 'application/octet-stream'];
