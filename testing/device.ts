const newDevice = () => ({
    /** Null while the phone cannot tell. */
    isConnected: true as boolean | null,
    region: 'US',
    clipboard: '',
    allowsClipboard: true,
    allowsPhotos: true,
    failsDownloads: false,
    /** What the image host answers, by address. Anything else loads at the size in its name. */
    pictures: {} as Record<string, { status: number; width?: number; height?: number }>,
    photos: [] as string[],
    shared: [] as string[],
    /** The ad, permission and save steps, in the order that they happened. */
    steps: [] as string[],
});

/** The phone around the app. Tests set its fields, and read what the app did to it. */
export const device = newDevice();

export const resetDevice = () => void Object.assign(device, newDevice());

const connectionListeners = new Set<(state) => void>();

export function setConnected(isConnected) {
    device.isConnected = isConnected;
    connectionListeners.forEach((listener) => listener({ isConnected }));
}

export function pictureAt(url) {
    const [width, height] = url
        .match(/(\d+)x(\d+)/)
        .slice(1)
        .map(Number);
    return { status: 200, width, height, ...device.pictures[url] };
}

const downloads = new Map<string, string>();

class File {
    uri: string;

    constructor(folder, name) {
        this.uri = `${folder}/${name}`;
    }

    static async downloadFileAsync(url, file) {
        if (device.failsDownloads) throw new Error('Unable to download a file');
        downloads.set(file.uri, url);
        return file;
    }
}

function reachClipboard() {
    if (!device.allowsClipboard) throw new Error('The user refused');
}

/** The native modules, as far as the app uses them. Photos and shares are kept by the address they came from. */
export const modules = {
    netInfo: {
        configure: () => undefined,
        addEventListener(listener) {
            connectionListeners.add(listener);
            listener({ isConnected: device.isConnected });
            return () => connectionListeners.delete(listener);
        },
    },
    clipboard: {
        async getStringAsync() {
            reachClipboard();
            return device.clipboard;
        },
        async setStringAsync(text) {
            reachClipboard();
            device.clipboard = text;
            return true;
        },
    },
    localization: { getLocales: () => [{ regionCode: device.region }] },
    fileSystem: { File, Paths: { cache: 'file:///cache' } },
    sharing: { shareAsync: async (uri) => void device.shared.push(downloads.get(uri)) },
    mediaLibrary: {
        async requestPermissionsAsync(writeOnly) {
            device.steps.push(writeOnly ? 'add-only permission' : 'full permission');
            return { granted: device.allowsPhotos };
        },
        Asset: {
            async create(uri) {
                device.steps.push('save');
                device.photos.push(downloads.get(uri));
            },
        },
    },
};
