/** The only place that the key is sent to. No setting or environment variable changes it. */
export const PROVIDER_URL = 'https://api.anthropic.com';
