import { Controller, useForm } from 'react-hook-form'
import DialogModal from '../molecules/DialogModal'
import React from 'react'
import TextField from '../molecules/TextField'
import { createResolver } from '../../utils/forms/resolver'
import { parseNameForm } from '../../utils/forms/name-form'
import { useRuntime } from '../../context/runtime-context'

interface NameDialogProps extends React.PropsWithChildren {
    title: string
    message?: string
    initialName: string
    onSave: (name: string) => void
    onCancel: () => void
}

/** children appear below the name field. */
const NameDialog: React.FC<NameDialogProps> = ({
    initialName,
    onSave,
    children,
    ...dialogProps
}) => {
    const { getServerTime } = useRuntime()
    const { control, handleSubmit } = useForm({
        defaultValues: { name: initialName },
        resolver: createResolver(parseNameForm, getServerTime),
    })
    const submitName = handleSubmit(({ name }) => onSave(name))
    return (
        <DialogModal
            {...dialogProps}
            confirmLabel="Save"
            onConfirm={submitName}>
            <Controller
                control={control}
                name="name"
                render={({ field, fieldState }) => (
                    <TextField
                        label="Name"
                        value={field.value}
                        error={fieldState.error?.message}
                        autoFocus
                        selectTextOnFocus
                        returnKeyType="done"
                        onChangeText={field.onChange}
                        onSubmitEditing={() => submitName()}
                    />
                )}
            />
            {children}
        </DialogModal>
    )
}

export default NameDialog
