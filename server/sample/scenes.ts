import { chance, pickBy } from '@/server/sample/chance';

/** 0xRRGGBB */
export type Colour = number;

/** The signed distance from a point to a shape's edge, negative inside. The picture is 1 high and centred on 0, 0. */
type Shape = (x: number, y: number) => number;

type Layer = [Shape, Colour];

export interface Scene {
    sky: [top: Colour, bottom: Colour];
    layers: Layer[];
}

type Palette = ReturnType<typeof palette>;
type Roll = (name: string) => number;

const palette = (top: Colour, bottom: Colour, light: Colour, mid: Colour, dark: Colour) => ({
    top,
    bottom,
    light,
    mid,
    dark,
});

const PALETTES = [
    palette(0x35307a, 0xf58f6c, 0xffe9b8, 0xa8466f, 0x2a1b47),
    palette(0x1f8a9e, 0xc6ecd9, 0xfffbe6, 0x3a9a7c, 0x124a4a),
    palette(0xf2a33c, 0xfbe0a6, 0xfffaf0, 0xd0602f, 0x5e2419),
    palette(0x12224d, 0x4f86c6, 0xf3f0d7, 0x2c5090, 0x0c1733),
    palette(0xe8607a, 0xfdd0b1, 0xfff5ec, 0xb83f68, 0x4f1d45),
    palette(0x5aa5e0, 0xdff1f7, 0xffffff, 0x6aa84f, 0x27543a),
    palette(0x6b4bc4, 0xeaa6dc, 0xfdf0ff, 0x7c45ad, 0x2d1a5c),
];
const CRUST = palette(0xd99a4e, 0xf6e3bd, 0xfffaf0, 0xb9702f, 0x7a431c);
const GOLDEN_ANGLE = 2.4;

const oval =
    (cx: number, cy: number, radius: number, stretch = 1): Shape =>
    (x, y) =>
        Math.sqrt(((x - cx) / stretch) ** 2 + (y - cy) ** 2) - radius;

const hill =
    (level: number, height: number, phase: number): Shape =>
    (x, y) =>
        level + height * Math.sin(x * 4 + phase * 7) + (height / 3) * Math.sin(x * 9 + phase * 20) - y;

const terrace =
    (level: number, height: number, phase: number): Shape =>
    (x, y) =>
        level + Math.round(height * 16 * Math.sin(Math.floor(x * 8) * 0.8 + phase * 7)) / 16 - y;

const landscape = (ridge: typeof hill) => (colours: Palette, roll: Roll) =>
    [
        [oval(roll('sun') * 0.8 - 0.4, -0.14, 0.13 + roll('size') * 0.07), colours.light],
        [ridge(0.1, 0.09, roll('far')), colours.mid],
        [ridge(0.3, 0.07, roll('near')), colours.dark],
    ] satisfies Layer[];

function record(colours: Palette, roll: Roll): Layer[] {
    const disc = (radius: number): Shape => oval(roll('disc') * 0.3 - 0.15, 0, radius);
    const groove = (radius: number): Shape => {
        const edge = disc(radius);
        return (x, y) => Math.abs(edge(x, y)) - 0.003;
    };
    return [
        [disc(0.4), colours.dark],
        ...[0.21, 0.27, 0.33].map((radius): Layer => [groove(radius), colours.mid]),
        [disc(0.13), colours.bottom],
        [disc(0.02), colours.dark],
    ];
}

function loaf(roll: Roll): Layer[] {
    const stretch = 1.15 + roll('loaf') * 0.45;
    const slash = (offset: number): Shape => {
        const cut = oval(offset * stretch, -0.015, 0.15 - Math.abs(offset) / 3, 0.2);
        return (x, y) => cut(x + y * 0.45, y);
    };
    return [
        [oval(0, 0.015, 0.26, stretch), CRUST.dark],
        [oval(0, 0, 0.255, stretch), CRUST.mid],
        [oval(-0.01, -0.02, 0.215, stretch), CRUST.top],
        ...[-0.11, 0, 0.11].map((offset): Layer => [slash(offset), CRUST.bottom]),
    ];
}

function cookie(roll: Roll): Layer[] {
    const chip = (index: number): Layer => {
        const [angle, reach] = [index * GOLDEN_ANGLE + roll('turn') * 6, 0.075 * Math.sqrt(index + 0.5)];
        return [oval(reach * Math.cos(angle), reach * Math.sin(angle), 0.02 + roll(`chip ${index}`) / 50), CRUST.dark];
    };
    return [
        [oval(0, 0.012, 0.29), CRUST.mid],
        [oval(0, 0, 0.285), CRUST.top],
        ...Array.from({ length: 9 }, (_, index) => chip(index)),
    ];
}

const plate = (colours: Palette, roll: Roll): Layer[] => [
    [oval(0.015, 0.025, 0.41, 1.2), colours.mid],
    [oval(0, 0, 0.41, 1.2), CRUST.light],
    ...(roll('bake') < 0.5 ? loaf : cookie)(roll),
];

const SUBJECT_BY_CATEGORY: Record<string, typeof plate> = { '10': record, '20': landscape(terrace), '26': plate };

/** A picture that suits the category and differs with the ID. */
export function sceneFor(id: string, categoryId: string): Scene {
    const colours = pickBy(id, PALETTES);
    const subject = SUBJECT_BY_CATEGORY[categoryId] ?? landscape(hill);
    return { sky: [colours.top, colours.bottom], layers: subject(colours, (name) => chance(`${id} ${name}`)) };
}
