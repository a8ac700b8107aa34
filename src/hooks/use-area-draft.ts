import {
    type AreaDraft,
    type AreaDraftAction,
    createAreaDraft,
    reduceAreaDraft,
} from '../domain/area-draft'
import { useReducer, useState } from 'react'
import { DEFAULT_RADIUS_M } from '../domain/scan-limits'
import type { Shape } from '../types/geometry'
import { selectOrigin } from '../store/selectors/scan-selectors'
import { useRuntime } from '../context/runtime-context'

interface AreaDraftEditor {
    draft: AreaDraft
    isModified: boolean
    applyAction: (action: AreaDraftAction) => void
}

/** The draft starts from savedShape, or else as a circle around the player. */
export const useAreaDraft = (
    savedShape: Shape | undefined,
): AreaDraftEditor => {
    const { store } = useRuntime()
    const [initialDraft] = useState(() => {
        const center = selectOrigin(store.getState())
        return createAreaDraft(
            savedShape ??
                (center && {
                    shape: 'circle',
                    center,
                    radiusM: DEFAULT_RADIUS_M,
                }),
        )
    })
    const [draft, applyAction] = useReducer(reduceAreaDraft, initialDraft)
    const isModified = (['center', 'radiusM', 'points'] as const).some(
        key => draft[key] !== initialDraft[key],
    )
    return { draft, isModified, applyAction }
}
