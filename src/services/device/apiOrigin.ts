import Constants from 'expo-constants';

// In development the server runs on the machine that Metro does.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const apiOrigin: string = process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:8080`;
