export const chartKey = (region: string, category: string | undefined): string =>
    category ? `${region}/${category}` : region;

export function readChartKey(key: string): [region: string, category: string | undefined] {
    const [region = key, category] = key.split('/');
    return [region, category];
}
