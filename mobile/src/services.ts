/** Builds the app's services from the platform's parts. Nothing else joins the two. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { defaultEquipment, type EquipmentByUnit } from '@/domain/equipment';
import type { Units } from '@/domain/units';
import { newId } from '@/platform/ids';
import { regionalUnits } from '@/platform/region';
import { openStoreFiles } from '@/platform/store-files';
import { createLocalBilling } from '@/purchases/local-billing';
import { PaidTier } from '@/purchases/paid-tier';
import { systemClock } from '@/store/clock';
import { loadPreference, type Preference } from '@/store/preferences';
import { Store } from '@/store/store';

export interface Services {
  store: Store;
  units: Preference<Units>;
  equipment: Preference<EquipmentByUnit>;
  paidTier: PaidTier;
}

export interface LaunchOptions {
  /** Opens a damaged store even if none of it can be read. */
  acceptsLoss?: boolean;
  /** Another browser tab has opened the store, and this one can no longer write. */
  onTakenOver: () => void;
}

export async function createServices({ acceptsLoss, onTakenOver }: LaunchOptions): Promise<Services> {
  const [files, units, equipment] = await Promise.all([
    openStoreFiles(onTakenOver),
    loadPreference(AsyncStorage, 'units', regionalUnits()),
    loadPreference(AsyncStorage, 'equipment', defaultEquipment),
  ]);
  const store = await Store.open({ files, clock: systemClock, newId }, { acceptsLoss });
  const paidTier = new PaidTier(store, createLocalBilling(store, getLocales()[0]));
  void paidTier.check();
  AppState.addEventListener('change', (state) => void (state === 'active' && paidTier.check()));
  return { store, units, equipment, paidTier };
}
