import { createContext, useContext } from 'react';

export const PacketFormContext = createContext(null);

/** Returns the form's stable `{control, setValue, units, scan}`. */
export const usePacketFormContext = () => useContext(PacketFormContext);
