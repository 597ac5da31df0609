export const DEMO_EMAIL = 'demo@example.com';
