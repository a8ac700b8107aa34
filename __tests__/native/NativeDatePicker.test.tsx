import { fireEvent, render, screen } from '@testing-library/react-native'
import { NativeModules } from 'react-native'
import React from 'react'

NativeModules.RNDatePicker = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
}
const NativeDatePicker = require('../../src/native/NativeDatePicker').default

it('returns a time after midnight on the next day', () => {
    const value = Date.parse('2026-05-01T23:50:00Z')
    const timestamp = Date.parse('2026-05-02T00:10:00Z')
    const onChange = jest.fn()
    render(
        <NativeDatePicker
            accessibilityLabel="Despawn time"
            value={value}
            minimum={value}
            maximum={value + 3_600_000}
            isDark
            onChange={onChange}
        />,
    )
    const picker = screen.getByLabelText('Despawn time')

    fireEvent(picker, 'change', { nativeEvent: { timestamp } })

    expect(picker.props.mode).toBe('datetime')
    expect(onChange).toHaveBeenCalledWith(timestamp)
})
