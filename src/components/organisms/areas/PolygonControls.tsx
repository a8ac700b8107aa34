import {
    type AreaDraft,
    type AreaDraftAction,
    canAddVertex,
} from '../../../domain/area-draft'
import AppText from '../../atoms/AppText'
import ChoiceChip from '../../atoms/ChoiceChip'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import Stack from '../../atoms/Stack'
import { describePolygonStatus } from '../../../utils/describe-area'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useAppSelector } from '../../../hooks/use-app-store'

interface PolygonControlsProps {
    draft: AreaDraft
    onAction: (action: AreaDraftAction) => void
}

const PolygonControls: React.FC<PolygonControlsProps> = ({
    draft,
    onAction,
}) => {
    const units = useAppSelector(selectUnits)
    const { points, selectedIndex: index, history } = draft
    const { text, isError } = describePolygonStatus(points, units)
    return (
        <Stack isRow>
            <Stack isFlexible gap={2}>
                <AppText
                    variant={isError ? 'label' : 'strong'}
                    color={isError ? 'error' : 'text'}
                    role={isError ? 'alert' : undefined}
                    aria-live="polite">
                    {text}
                </AppText>
                {index === undefined && points.length > 0 && (
                    <AppText variant="secondary" color="textMuted">
                        Tap a point to edit it, or hold and drag.
                    </AppText>
                )}
                {index !== undefined && (
                    <Stack isRow isWrapping>
                        <ChoiceChip
                            label="Remove point"
                            onPress={() =>
                                onAction({ type: 'vertexRemoved', index })
                            }
                        />
                        {canAddVertex(draft) && points.length > 1 && (
                            <ChoiceChip
                                label="Add after it"
                                onPress={() =>
                                    onAction({ type: 'edgeSplit', index })
                                }
                            />
                        )}
                    </Stack>
                )}
            </Stack>
            {history.length > 0 && (
                <RoundButton
                    icon="undo"
                    label="Undo"
                    onPress={() => onAction({ type: 'undone' })}
                />
            )}
        </Stack>
    )
}

export default PolygonControls
