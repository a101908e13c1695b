export const DEV_CONSOLE_URL = process.env.EXPO_PUBLIC_DEV_CONSOLE_URL ?? 'http://127.0.0.1:4010';
