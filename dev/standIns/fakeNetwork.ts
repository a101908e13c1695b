import { AxiosError } from 'axios';
import { httpClient } from '@/api/httpClient';
import type { Network } from '@/services/network/network.types';
import { createDevSetting } from '../controls/devSettings';

export const airplaneModeSetting = createDevSetting('network.isAirplaneMode', false);

httpClient.interceptors.request.use((config) => {
  if (airplaneModeSetting.get())
    throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK, config);
  return config;
});

export function createFakeNetwork(): Network {
  return {
    watchConnection(listener): () => void {
      const reportState = (): void => listener(!airplaneModeSetting.get());
      reportState();
      return airplaneModeSetting.subscribe(reportState);
    },
  };
}
