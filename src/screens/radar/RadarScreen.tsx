import {
    MAX_RADIUS_M,
    MIN_RADIUS_M,
    RADIUS_STEP_M,
} from '../../domain/scan-limits'
import {
    formatClockTime,
    formatDistance,
    formatDuration,
} from '../../utils/format'
import { getReportSubtitle, getReportTitle } from '../../utils/describe-report'
import { useAppDispatch, useAppSelector } from '../../hooks/use-app-store'
import AppText from '../../components/atoms/AppText'
import Card from '../../components/atoms/Card'
import ClockText from '../../components/organisms/ClockText'
import ListRow from '../../components/molecules/ListRow'
import ObjectAvatar from '../../components/atoms/ObjectAvatar'
import OfflineBanner from '../../components/organisms/OfflineBanner'
import React from 'react'
import ScanButton from '../../components/organisms/ScanButton'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import SliderField from '../../components/molecules/SliderField'
import StateMessage from '../../components/molecules/StateMessage'
import TitledGroup from '../../components/molecules/TitledGroup'
import { getReportAppearance } from '../../theme/appearance'
import { objectSelected } from '../../store/slices/session-slice'
import { settingsChanged } from '../../store/slices/settings-slice'

const RadarScreen: React.FC = () => {
    const dispatch = useAppDispatch()
    const { radiusM, units } = useAppSelector(state => state.settings)
    const { reports, lastScan, evaluatedAt } = useAppSelector(
        state => state.feed,
    )
    const spawns = reports.filter(report => report.type === 'spawn')
    return (
        <ScreenFrame
            title="Radar"
            headerAction={
                <AppText variant="secondary" color="textMuted">
                    {lastScan
                        ? `Last scan ${formatClockTime(lastScan.at)}`
                        : 'No scan yet'}
                </AppText>
            }>
            <OfflineBanner />
            <Card>
                <SliderField
                    label="Radius"
                    valueText={formatDistance(radiusM, units)}
                    value={radiusM}
                    minimum={MIN_RADIUS_M}
                    maximum={MAX_RADIUS_M}
                    step={RADIUS_STEP_M}
                    onChange={value =>
                        dispatch(settingsChanged({ radiusM: value }))
                    }
                />
                <ScanButton />
            </Card>
            {spawns.length === 0 ? (
                <StateMessage
                    icon="radar"
                    title="Nothing reported here yet — scan or add a report."
                />
            ) : (
                <TitledGroup title="Spawns" note={String(spawns.length)}>
                    <Card isFlush>
                        {spawns.map(spawn => (
                            <ListRow
                                key={spawn.id}
                                title={getReportTitle(spawn, evaluatedAt)}
                                subtitle={getReportSubtitle(spawn, undefined)}
                                leading={
                                    <ObjectAvatar
                                        appearance={getReportAppearance(
                                            spawn,
                                            evaluatedAt,
                                        )}
                                    />
                                }
                                trailing={
                                    <ClockText
                                        variant="secondary"
                                        color="textMuted"
                                        format={now =>
                                            `${formatDuration(Date.parse(spawn.endAt) - now)} left`
                                        }
                                    />
                                }
                                onPress={() =>
                                    dispatch(objectSelected(spawn.id))
                                }
                            />
                        ))}
                    </Card>
                </TitledGroup>
            )}
        </ScreenFrame>
    )
}

export default RadarScreen
