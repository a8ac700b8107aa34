import { formatAge, formatDuration, joinParts } from '../../../utils/format'
import {
    getEditTimeLeftMs,
    getOwnReportStatus,
} from '../../../domain/own-reports'
import {
    getReportSubtitle,
    getReportTitle,
} from '../../../utils/describe-report'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import ClockText from '../ClockText'
import type { ColorName } from '../../../theme/colors'
import Icon from '../../atoms/Icon'
import ListRow from '../../molecules/ListRow'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import type { OwnReport } from '../../../types/models'
import { REPORT_TYPE_LABELS } from '../../../utils/labels'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import { TOUCH_TARGET } from '../../../theme/metrics'
import Tag from '../../atoms/Tag'
import Touchable from '../../atoms/Touchable'
import { getReportAppearance } from '../../../theme/appearance'
import { useAppTheme } from '../../../theme/themes'
import { useClockValue } from '../../../hooks/use-clock-value'
import { useRuntime } from '../../../context/runtime-context'

const STATUS_TAGS: Record<
    OwnReport['status'],
    { label: string; color: ColorName }
> = {
    live: { label: 'Live', color: 'success' },
    ended: { label: 'Ended', color: 'textMuted' },
    hidden: { label: 'Hidden', color: 'error' },
}

interface OwnReportCardProps {
    report: OwnReport
    onShow: (report: OwnReport) => void
    onEdit: (report: OwnReport) => void
    onDelete: (report: OwnReport) => void
}

const OwnReportCard: React.FC<OwnReportCardProps> = ({
    report,
    onShow,
    onEdit,
    onDelete,
}) => {
    const { getServerTime } = useRuntime()
    const { palette } = useAppTheme()
    const status = useClockValue(now => getOwnReportStatus(report, now))
    const title = useClockValue(now => getReportTitle(report, now))
    const isEditable = useClockValue(now => getEditTimeLeftMs(report, now) > 0)
    const subtitle =
        report.type === 'weather'
            ? undefined
            : getReportSubtitle(report, report.place)
    const isOnMap = status === 'live' && report.type !== 'weather'
    return (
        <Card isFlush>
            <ListRow
                title={title}
                subtitle={subtitle}
                accessibilityLabel={`Show ${title} on the map. ${subtitle}`}
                leading={
                    <ObjectAvatar
                        appearance={getReportAppearance(
                            report,
                            getServerTime(),
                        )}
                    />
                }
                tags={<Tag {...STATUS_TAGS[status]} />}
                trailing={
                    isOnMap && (
                        <Icon
                            name="map-marker-outline"
                            color={palette.textMuted}
                        />
                    )
                }
                onPress={isOnMap ? () => onShow(report) : undefined}
            />
            {status === 'hidden' && (
                <AppText
                    variant="secondary"
                    color="textMuted"
                    style={styles.note}>
                    Flags or a moderator hid it, so other players no longer see
                    it.
                </AppText>
            )}
            <Stack isRow gap={0} style={styles.footer}>
                <ClockText
                    variant="secondary"
                    color="textMuted"
                    style={styles.age}
                    format={now =>
                        joinParts(
                            REPORT_TYPE_LABELS[report.type],
                            formatAge(now - Date.parse(report.reportedAt)),
                            report.isMerged && 'merged',
                        )
                    }
                />
                {isEditable && (
                    <Touchable
                        aria-label={`Edit ${title}`}
                        onPress={() => onEdit(report)}
                        style={styles.edit}>
                        <Icon name="pencil" size={16} color={palette.accent} />
                        <ClockText
                            variant="label"
                            color="accent"
                            format={now =>
                                `Edit · ${formatDuration(getEditTimeLeftMs(report, now))} left`
                            }
                        />
                    </Touchable>
                )}
                <RoundButton
                    icon="delete-outline"
                    label={`Delete ${title}`}
                    color={palette.textMuted}
                    onPress={() => onDelete(report)}
                />
            </Stack>
        </Card>
    )
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: 12, paddingBottom: 8 },
    footer: { marginTop: -8, paddingLeft: 12 },
    age: { flex: 1 },
    edit: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 4,
    },
})

export default OwnReportCard
