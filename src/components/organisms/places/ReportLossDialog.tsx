import { StyleSheet, View } from 'react-native'
import { describeError, getErrorResponse } from '../../../utils/api-errors'
import DialogModal from '../../molecules/DialogModal'
import type { PlaceDetails } from '../../../types/models'
import React from 'react'
import ReportRow from '../moderation/ReportRow'
import { formatCount } from '../../../utils/format'
import { usePlaceDetails } from '../../../hooks/use-place-details'

interface ReportLossDialogProps {
    placeId: string
    title: string
    confirmLabel: string
    onConfirm: () => void
    onCancel: () => void
}

const describeLoss = ({ objects }: PlaceDetails): string =>
    objects.length === 0
        ? 'It has no live reports. Any hidden ones are removed, and this can’t be undone.'
        : `This also removes its ${formatCount(objects.length, 'live report')} and any hidden ones. No one’s trust changes, and it can’t be undone.`

/** Confirms a change that deletes the reports at a place. It offers confirmLabel only once it can list them. */
const ReportLossDialog: React.FC<ReportLossDialogProps> = ({
    placeId,
    title,
    confirmLabel,
    onConfirm,
    onCancel,
}) => {
    const { data, error, isFetching, refetch } = usePlaceDetails(placeId)
    const isPlaceDeleted = getErrorResponse(error)?.code === 'place_not_found'
    const isRetryRequired = Boolean(error) && !isPlaceDeleted
    const loadedMessage = error
        ? describeError(error)
        : data && describeLoss(data)

    return (
        <DialogModal
            title={title}
            message={loadedMessage ?? 'Checking its live reports…'}
            confirmLabel={isRetryRequired ? 'Retry' : confirmLabel}
            isDestructive={!isRetryRequired}
            isLoading={isFetching}
            onConfirm={isRetryRequired ? () => refetch() : onConfirm}
            onCancel={onCancel}>
            {data && data.objects.length > 0 && (
                <View style={styles.reports}>
                    {data.objects.map(report => (
                        <ReportRow
                            key={report.id}
                            report={report}
                            place={undefined}
                        />
                    ))}
                </View>
            )}
        </DialogModal>
    )
}

// Cancels the rows' horizontal padding, which aligns them with the message.
const styles = StyleSheet.create({ reports: { marginHorizontal: -12 } })

export default ReportLossDialog
