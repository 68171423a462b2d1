export interface Category {
    id: string;
    name: string;
}

/** The categories that have a chart of their own. */
export const CHARTED_CATEGORIES: readonly Category[] = [
    { id: '20', name: 'Gaming' },
    { id: '10', name: 'Music' },
    { id: '24', name: 'Entertainment' },
    { id: '26', name: 'Howto & Style' },
    { id: '28', name: 'Science & Technology' },
    { id: '22', name: 'People & Blogs' },
    { id: '23', name: 'Comedy' },
    { id: '17', name: 'Sports' },
    { id: '1', name: 'Film & Animation' },
    { id: '25', name: 'News & Politics' },
    { id: '2', name: 'Autos & Vehicles' },
    { id: '15', name: 'Pets & Animals' },
];
