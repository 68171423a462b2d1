export const APP_NAME = 'Creator Toolkit';
