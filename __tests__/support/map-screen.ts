import { fireEvent, screen } from '@testing-library/react-native'
import { flushUpdates } from './render-app'

export const queryMarker = name => screen.queryByRole('button', { name })
export const getCamera = () => screen.getByTestId('Map').props.camera

export const panMap = async (center, zoom = 16) => {
    fireEvent(screen.getByTestId('Map'), 'pan', { center, zoom })
    await flushUpdates()
}
