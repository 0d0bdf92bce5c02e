// An entry that reads the settings as index.ts does, and bundles in seconds with an empty cache.
console.log(process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL);
