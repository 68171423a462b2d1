import axios, { type AxiosStatic } from 'axios';

export const loadAxios = async (): Promise<AxiosStatic> => axios;
