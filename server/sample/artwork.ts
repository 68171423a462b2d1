import { PNG } from 'pngjs';

import { sceneFor, type Colour } from '@/server/sample/scenes';

interface ArtworkOrder {
    id: string;
    categoryId: string;
    width: number;
    height: number;
}

const OPAQUE = 0xff;
const PNG_OPTIONS = { colorType: 2, filterType: 1 } as const;

function blend(under: Colour, over: Colour, share: number): Colour {
    if (share <= 0) return under;
    if (share >= 1) return over;
    const channel = (mask: number): number => ((under & mask) * (1 - share) + (over & mask) * share) & mask;
    return channel(0xff0000) | channel(0x00ff00) | channel(0x0000ff);
}

export function drawArtwork({ id, categoryId, width, height }: ArtworkOrder): Buffer {
    const { sky, layers } = sceneFor(id, categoryId);
    const png = new PNG({ width, height });
    for (let row = 0; row < height; row += 1) {
        const y = row / height - 0.5;
        const background = blend(...sky, row / height / 0.7);
        for (let column = 0; column < width; column += 1) {
            const x = (column - width / 2) / height;
            let colour = background;
            // A pixel that an edge crosses takes a share of the colour, which smooths the edge.
            for (const [shape, paint] of layers) colour = blend(colour, paint, 0.5 - shape(x, y) * height);
            png.data.writeInt32BE((colour << 8) | OPAQUE, (row * width + column) * 4);
        }
    }
    return PNG.sync.write(png, { ...PNG_OPTIONS });
}
