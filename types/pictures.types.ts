export interface PictureFile {
    url: string;
    fileName: string;
}

/** Sharing and saving pictures, which a phone and a browser do differently. Both reject on failure. */
export interface PictureExport {
    /** Resolves with a message where the user would otherwise see nothing happen. */
    share(picture: PictureFile): Promise<string | undefined>;
    requestPermission(): Promise<boolean>;
    /** Resolves with the message that says where the picture went. */
    save(picture: PictureFile): Promise<string>;
}
