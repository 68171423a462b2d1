// A browser has no native modules to set up.
export {};
