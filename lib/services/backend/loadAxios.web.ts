import type { AxiosStatic } from 'axios';

/** The first frame makes no request, so axios is a download of its own. */
export const loadAxios = async (): Promise<AxiosStatic> => (await import('axios')).default;
