import { createContext, useContext } from 'react'
import type { Map as LibreMap } from 'maplibre-gl'

export const LibreMapContext = createContext<LibreMap | undefined>(undefined)

export const useLibreMap = (): LibreMap => useContext(LibreMapContext)!
