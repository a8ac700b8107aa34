import { StyleSheet, View } from 'react-native'
import { formatCountdown, formatTimeLeft } from '../../../utils/describe-timer'
import { formatDistance, formatWalk, joinParts } from '../../../utils/format'
import {
    getReportSubtitle,
    getReportTitle,
} from '../../../utils/describe-report'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import AppText from '../../atoms/AppText'
import ClockText from '../ClockText'
import ListRow from '../../molecules/ListRow'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import { PLACE_KIND_LABELS } from '../../../utils/labels'
import type { RadarEntry } from '../../../domain/radar-sections'
import React from 'react'
import ReportTags from './ReportTags'
import { getDoubtLabel } from '../../../utils/describe-marker'
import { getEntryAppearance } from '../../../theme/appearance'
import { objectSelected } from '../../../store/slices/session-slice'
import { selectEvaluatedAt } from '../../../store/selectors/feed-selectors'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useIsNarrow } from '../../../theme/use-is-narrow'
import { useIsTooFar } from '../../../hooks/use-is-too-far'

interface RadarRowProps {
    entry: RadarEntry
}

const RadarRow: React.FC<RadarRowProps> = ({ entry }) => {
    const { id, report, place, distanceM } = entry
    const dispatch = useAppDispatch()
    const evaluatedAt = useAppSelector(selectEvaluatedAt)
    const units = useAppSelector(selectUnits)
    const isTooFar = useIsTooFar(report)
    const isNarrow = useIsNarrow()
    return (
        <ListRow
            title={report ? getReportTitle(report, evaluatedAt) : place!.name}
            subtitle={
                report
                    ? getReportSubtitle(report, place)
                    : joinParts(PLACE_KIND_LABELS[place!.kind], 'nothing live')
            }
            leading={
                <View
                    style={
                        report &&
                        getDoubtLabel(report) !== undefined &&
                        styles.dimmed
                    }>
                    <ObjectAvatar
                        appearance={getEntryAppearance(entry, evaluatedAt)}
                        size={isNarrow ? 32 : 44}
                    />
                </View>
            }
            tags={report && <ReportTags report={report} />}
            trailing={
                <View style={styles.trailing}>
                    <AppText variant="rowTitle">
                        {formatDistance(distanceM, units)}
                    </AppText>
                    <AppText variant="secondary" color="textMuted">
                        {formatWalk(distanceM)}
                    </AppText>
                    {report && (
                        <ClockText
                            variant="secondary"
                            color={isTooFar ? 'error' : 'text'}
                            format={now =>
                                isTooFar
                                    ? joinParts(
                                          formatCountdown(report, now),
                                          'too far',
                                      )
                                    : formatTimeLeft(report, now)
                            }
                        />
                    )}
                </View>
            }
            onPress={() => dispatch(objectSelected(id))}
        />
    )
}

const styles = StyleSheet.create({
    trailing: { alignItems: 'flex-end' },
    dimmed: { opacity: 0.6 },
})

export default React.memo(RadarRow)
