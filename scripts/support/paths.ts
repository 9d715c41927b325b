import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/server');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
