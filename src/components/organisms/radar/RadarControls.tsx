import RadarScope, { type Blip } from '../../molecules/RadarScope'
import React, { useMemo } from 'react'
import {
    calculateBoundingCircle,
    calculateOffset,
} from '../../../domain/geometry'
import {
    mapFocusRequested,
    selectPosition,
} from '../../../store/slices/session-slice'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import NoticeBanner from '../../molecules/NoticeBanner'
import type { RadarSection } from '../../../domain/radar-sections'
import RadiusSlider from '../RadiusSlider'
import ScanButton from '../ScanButton'
import type { Shape } from '../../../types/geometry'
import Stack from '../../atoms/Stack'
import { getEntryAppearance } from '../../../theme/appearance'
import { selectActiveArea } from '../../../store/slices/areas-slice'
import { selectEvaluatedAt } from '../../../store/selectors/feed-selectors'
import { selectRadarSections } from '../../../store/selectors/map-selectors'
import { selectScanShape } from '../../../store/selectors/scan-selectors'
import { settingsChanged } from '../../../store/slices/settings-slice'
import { useIsScanning } from '../../../hooks/use-scan'
import { useWindowDimensions } from 'react-native'

/** A longer section is sampled evenly, so that the scope shows its whole range. */
const MAX_BLIPS_PER_SECTION = 30
const MAX_SCOPE_SIZE = 116

const buildBlips = (
    sections: RadarSection[],
    shape: Shape,
    now: number,
): Blip[] => {
    const { center, radiusM } = calculateBoundingCircle(shape)
    return sections
        .flatMap(({ entries }) =>
            entries.filter(
                (_, index) =>
                    index %
                        Math.ceil(entries.length / MAX_BLIPS_PER_SECTION) ===
                    0,
            ),
        )
        .map(entry => {
            const { eastM, northM } = calculateOffset(center, entry)
            return {
                id: entry.id,
                x: eastM / radiusM,
                y: -northM / radiusM,
                color: getEntryAppearance(entry, now).color,
            }
        })
        .filter(({ x, y }) => Math.hypot(x, y) <= 1)
}

const RadarControls: React.FC = () => {
    const dispatch = useAppDispatch()
    const { width } = useWindowDimensions()
    const sections = useAppSelector(selectRadarSections)
    const shape = useAppSelector(selectScanShape)
    const activeArea = useAppSelector(selectActiveArea)
    const position = useAppSelector(selectPosition)
    const isPannedAway = useAppSelector(state => state.session.isPannedAway)
    const radiusM = useAppSelector(state => state.settings.radiusM)
    const now = useAppSelector(selectEvaluatedAt)
    const blips = useMemo(
        () => (shape ? buildBlips(sections, shape, now) : []),
        [sections, shape, now],
    )

    return (
        <>
            <Card>
                <Stack isRow gap={14}>
                    <RadarScope
                        size={Math.min(MAX_SCOPE_SIZE, width * 0.29)}
                        blips={blips}
                        isScanning={useIsScanning()}
                    />
                    <Stack isFlexible>
                        {activeArea ? (
                            <Stack gap={0}>
                                <AppText variant="secondary" color="textMuted">
                                    Active area
                                </AppText>
                                <AppText variant="strong" numberOfLines={2}>
                                    {activeArea.name}
                                </AppText>
                            </Stack>
                        ) : (
                            <RadiusSlider
                                radiusM={radiusM}
                                onChange={value =>
                                    dispatch(
                                        settingsChanged({ radiusM: value }),
                                    )
                                }
                            />
                        )}
                        <ScanButton />
                    </Stack>
                </Stack>
            </Card>
            {!activeArea && position && isPannedAway && (
                <NoticeBanner
                    icon="map-marker-radius-outline"
                    message="Scans cover the map’s center."
                    action={{
                        label: 'Around me',
                        onPress: () => dispatch(mapFocusRequested(position)),
                    }}
                />
            )}
        </>
    )
}

export default RadarControls
