import { createContext } from 'react';
import type { EquipmentId } from '../../types/profile';

/** The item that every HareSprite wears. */
export const EquipmentContext = createContext<EquipmentId | null>(null);
