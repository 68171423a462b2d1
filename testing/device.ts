import { createElement } from 'react';

const newDevice = () => ({
    region: 'US',
    /** Android's API level. */
    apiLevel: 29,
    clipboard: '',
    /** iOS keeps a copied URL apart from text. */
    copiedUrl: null,
    allowsClipboard: true,
    allowsPhotos: true,
    failsDownloads: false,
    downloadMs: 0,
    /** What the image host answers, by address. Anything else loads at the size in its name. */
    pictures: {} as Record<string, { status?: number; width?: number; height?: number; hangs?: boolean }>,
    /** The cache folder, by URI. A download's content is the address that it came from. */
    files: new Map<string, { content: string; lastModified: number }>(),
    /** What the image library has on disk. */
    cachedPictures: [] as string[],
    photos: [] as string[],
    /** The content of each file or message that reached the share sheet. */
    shared: [] as string[],
    /** The ad, permission and save steps, in the order that they happened. */
    steps: [] as string[],
    /** The last URL that opened the app, until it is cleared. */
    launchUrl: null,
    /** What another app has shared to this one, until it is cleared. */
    incomingShare: null,
    listeners: { url: new Set(), change: new Set() },
});

/** The phone around the app. Tests set its fields, and read what the app did to it. */
export const device = newDevice();

export const resetDevice = () => void Object.assign(device, newDevice());

export const emit = (event, value) => device.listeners[event].forEach((listener) => listener(value));

export function listen(event, listener) {
    const listeners = device.listeners[event];
    listeners?.add(listener);
    return { remove: () => listeners?.delete(listener) };
}

export function pictureAt(url) {
    const [width, height] = url
        .match(/(\d+)x(\d+)/)
        .slice(1)
        .map(Number);
    return { status: 200, width, height, ...device.pictures[url] };
}

class File {
    constructor(_folder, name) {
        Object.assign(this, { name, uri: `file:///cache/${name}` });
    }

    get exists() {
        return device.files.has(this.uri);
    }

    get lastModified() {
        return device.files.get(this.uri).lastModified;
    }

    async write(content) {
        device.files.set(this.uri, { content, lastModified: Date.now() });
    }

    delete() {
        device.files.delete(this.uri);
    }

    static async downloadFileAsync(url, file) {
        if (device.downloadMs) await new Promise((resolve) => setTimeout(resolve, device.downloadMs));
        if (device.failsDownloads) throw new Error('Unable to download a file');
        await file.write(url);
        return file;
    }
}

const cache = { list: () => [...device.files.keys()].map((uri) => new File(cache, uri.split('/').at(-1))) };

function reachClipboard() {
    if (!device.allowsClipboard) throw new Error('The user refused');
}

/** The native modules, as far as the app uses them. */
export const modules = {
    clipboard: {
        hasStringAsync: async () => device.clipboard !== '',
        getUrlAsync: async () => device.copiedUrl,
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
    image: {
        // A host component that also has the library's static methods.
        Image: Object.assign((props) => createElement('Image', props), {
            loadAsync: (url) =>
                new Promise((resolve) => {
                    device.cachedPictures.push(url);
                    if (!pictureAt(url).hangs) resolve({ ...pictureAt(url), release: () => undefined });
                }),
            clearDiskCache: async () => void (device.cachedPictures = []),
        }),
    },
    linking: {
        addEventListener: listen,
        getLinkingURL: () => device.launchUrl,
        clearInitialURL: () => void (device.launchUrl = null),
    },
    localization: { getLocales: () => [{ regionCode: device.region }] },
    fileSystem: { File, Paths: { cache } },
    sharing: {
        shareAsync: async (uri) => void device.shared.push(device.files.get(uri).content),
        getSharedPayloads: () => (device.incomingShare ? [{ value: device.incomingShare, shareType: 'text' }] : []),
        clearSharedPayloads: () => void (device.incomingShare = null),
    },
    mediaLibrary: {
        async requestPermissionsAsync(writeOnly) {
            device.steps.push(writeOnly ? 'add-only permission' : 'full permission');
            return { granted: device.allowsPhotos };
        },
        Asset: {
            async create(uri) {
                device.steps.push('save');
                device.photos.push(device.files.get(uri).content);
            },
        },
    },
};
