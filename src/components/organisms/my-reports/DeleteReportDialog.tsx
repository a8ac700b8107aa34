import DialogModal from '../../molecules/DialogModal'
import FieldError from '../../atoms/FieldError'
import type { OwnReport } from '../../../types/models'
import React from 'react'
import { describeError } from '../../../utils/api-errors'
import { getReportTitle } from '../../../utils/describe-report'
import { useClockValue } from '../../../hooks/use-clock-value'
import { useDeleteReport } from '../../../hooks/use-delete-report'
import { useToast } from '../../../context/toast-context'

interface DeleteReportDialogProps {
    report: OwnReport
    onClose: () => void
}

const DeleteReportDialog: React.FC<DeleteReportDialogProps> = ({
    report,
    onClose,
}) => {
    const showToast = useToast()
    const { mutate, isPending, error } = useDeleteReport()
    const title = useClockValue(now => getReportTitle(report, now))
    const confirmDeletion = (): void =>
        mutate(report.id, {
            onSuccess: () => {
                showToast({ message: 'Report deleted.' })
                onClose()
            },
        })
    return (
        <DialogModal
            title="Delete this report?"
            message={`Your report “${title}” will be removed${report.isMerged ? ', and the one it was merged with stays' : ' for everyone'}. This can’t be undone.`}
            confirmLabel="Delete"
            isDestructive
            isLoading={isPending}
            onConfirm={confirmDeletion}
            onCancel={onClose}>
            <FieldError message={error ? describeError(error) : undefined} />
        </DialogModal>
    )
}

export default DeleteReportDialog
