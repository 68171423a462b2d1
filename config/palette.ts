const BRAND = {
    maroon: '#571217',
    brick: '#8B1E24',
    orange: '#F38218',
    'on-orange': '#1A1A1A',
    'on-hero': '#FFFFFF',
    outline: '#8A8A8A',
    scrim: '#000000',
} as const;

const LIGHT = {
    ...BRAND,
    page: '#FFFFFF',
    card: '#F5F1E8',
    line: '#E5E5E5',
    ink: '#1A1A1A',
    muted: '#666666',
    link: BRAND.brick,
    success: '#1A760D',
    danger: BRAND.brick,
} as const;

export type ColourRole = keyof typeof LIGHT;
export type Scheme = 'light' | 'dark';

/** Every colour in the app. Tailwind reads the roles as class names, such as `bg-card`. */
export const PALETTE: Record<Scheme, Record<ColourRole, string>> = {
    light: LIGHT,
    dark: {
        ...BRAND,
        page: '#121212',
        card: '#1E1E1E',
        line: '#2C2C2C',
        ink: '#FFFFFF',
        muted: '#B0B0B0',
        link: BRAND.orange,
        success: '#4ADE80',
        danger: '#F87171',
    },
};
