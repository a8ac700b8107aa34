import { formatAge, joinParts } from '../../../utils/format'
import {
    isConfirmable,
    isLowTrust,
    isProbablyGone,
} from '../../../domain/trust'
import AppText from '../../atoms/AppText'
import ChoiceChip from '../../atoms/ChoiceChip'
import ClockText from '../ClockText'
import Icon from '../../atoms/Icon'
import type { LiveReport } from '../../../types/models'
import React from 'react'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import Tag from '../../atoms/Tag'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useAppTheme } from '../../../theme/themes'
import { useConfirmReport } from '../../../hooks/use-confirm-report'

interface ReportFeedbackProps {
    report: LiveReport
}

/** The reporter's trust, and the "Still here" and "Gone" answers. */
const ReportFeedback: React.FC<ReportFeedbackProps> = ({ report }) => {
    const {
        id: reportId,
        isOwn,
        reporterTrust,
        reportedAt,
        presentCount = 0,
        goneCount = 0,
    } = report
    const { palette } = useAppTheme()
    const isOnline = useAppSelector(selectIsOnline)
    const ownAnswer = useAppSelector(state => state.session.answers[reportId])
    const { mutate } = useConfirmReport()
    const canAnswer = isConfirmable(report) && isOnline
    const answers = [
        {
            isPresent: true,
            icon: 'eye-check-outline',
            label: joinParts(
                'Still here',
                presentCount > 0 && String(presentCount),
            ),
        },
        {
            isPresent: false,
            icon: 'eye-off-outline',
            label: joinParts('Gone', goneCount > 0 && String(goneCount)),
        },
    ] as const

    return (
        <>
            <Stack isRow gap={6}>
                <Icon
                    name={isLowTrust(report) ? 'shield-alert' : 'shield-check'}
                    size={18}
                    color={isLowTrust(report) ? palette.error : palette.success}
                />
                <ClockText
                    variant="secondary"
                    color="textMuted"
                    style={styles.trust}
                    format={now =>
                        joinParts(
                            `Reporter trust ${reporterTrust}${isLowTrust(report) ? ' (low)' : ''}`,
                            `${isOwn ? 'you reported this' : 'reported'} ${formatAge(now - Date.parse(reportedAt))}`,
                        )
                    }
                />
            </Stack>
            {(canAnswer || presentCount + goneCount > 0) && (
                <Stack isRow isWrapping>
                    {canAnswer ? (
                        answers.map(({ isPresent, icon, label }) => (
                            <ChoiceChip
                                key={icon}
                                role="radio"
                                icon={icon}
                                label={label}
                                isSelected={ownAnswer === isPresent}
                                onPress={() => mutate({ reportId, isPresent })}
                            />
                        ))
                    ) : (
                        <AppText variant="secondary" color="textMuted">
                            {joinParts(
                                `${presentCount} said still here`,
                                `${goneCount} said gone`,
                            )}
                        </AppText>
                    )}
                    {isProbablyGone(report) && (
                        <Tag label="Probably gone" color="error" />
                    )}
                </Stack>
            )}
        </>
    )
}

const styles = StyleSheet.create({ trust: { flex: 1 } })

export default ReportFeedback
