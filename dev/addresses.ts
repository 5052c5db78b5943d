export const PROJECT_ID = 'demo-baraha';
export const REGION = 'us-central1';
export const HOST = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  preview: 8090,
};

export const PREVIEW_URL = `http://${HOST}:${PORTS.preview}`;

export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo' };

export const APP_SETTINGS = {
  supportEmail: 'support@baraha.example',
  linkOrigin: PREVIEW_URL,
};
