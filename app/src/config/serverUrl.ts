const setting: string = process.env.EXPO_PUBLIC_SERVER_URL?.trim() ?? '';

if (!/^https?:\/\/[^\s/]\S*$/.test(setting)) {
  throw new Error(
    `Set EXPO_PUBLIC_SERVER_URL to the server's address, such as https://safety.example.org, and build the app again. It is ${setting ? `"${setting}"` : 'not set'}.`,
  );
}

export const serverUrl: string = setting.replace(/\/+$/, '');
