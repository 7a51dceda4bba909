export const phoneCameras = {};
