export const appHome = (): { host: string; origin?: string } => ({
    host: window.location.hostname,
    origin: window.location.origin,
});
