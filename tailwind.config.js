const { PALETTE } = require('./config/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
    content: ['./{app,components}/**/*.tsx', '!./**/*.test.tsx'],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    // Both would style every element on the page, which slows each redraw. react-native-web has its own reset.
    corePlugins: { preflight: false },
    experimental: { optimizeUniversalDefaults: true },
    theme: {
        colors: {
            transparent: 'transparent',
            ...Object.fromEntries(
                Object.keys(PALETTE.light).map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`]),
            ),
        },
    },
};
