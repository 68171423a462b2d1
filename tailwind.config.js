const { PALETTE } = require('./config/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
    content: ['./{app,components}/**/*.tsx', '!./**/*.test.tsx'],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        colors: {
            transparent: 'transparent',
            ...Object.fromEntries(
                Object.keys(PALETTE.light).map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`]),
            ),
        },
    },
};
