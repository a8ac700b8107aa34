import AppText from '../../atoms/AppText'
import PlaceFields from './PlaceFields'
import React from 'react'

type SuggestPlaceFieldsProps = Required<
    React.ComponentProps<typeof PlaceFields>
>

const SuggestPlaceFields: React.FC<SuggestPlaceFieldsProps> = props => (
    <>
        <PlaceFields {...props} />
        <AppText variant="secondary" color="textMuted">
            Everyone can use the place at once. It shows as “Unconfirmed” until
            a moderator has checked it.
        </AppText>
    </>
)

export default SuggestPlaceFields
