import { DEFAULT_DEVICE_NAME, type PreviewSession } from './preview-session'
import { DEMO_CENTER, TEST_DEVICE_IDS } from '../../server/dev/test-devices'
import React, { useSyncExternalStore } from 'react'
import type { PhoneState } from '../stand-ins/simulated-phone'
import { applyOffset } from '../../src/domain/geometry'
import { emitSampleAlert } from './emit-sample-alert'

const STEP_M = 100
const DIRECTIONS = {
    North: { eastM: 0, northM: STEP_M },
    East: { eastM: STEP_M, northM: 0 },
    South: { eastM: 0, northM: -STEP_M },
    West: { eastM: -STEP_M, northM: 0 },
}
const CLOCK_STEPS = { '30 s': 30, '5 min': 300, '1 h': 3600 }
const SWITCH_LABELS = {
    isOnline: 'Online',
    allowsLocation: 'Allow location',
    allowsPush: 'Allow notifications',
}

interface DevPanelProps {
    session: PreviewSession
    isExpanded?: boolean
}

const switchDevice = (deviceName: string): void => {
    const query = new URLSearchParams(location.search)
    query.set('device', deviceName)
    location.search = query.toString()
}

const DevPanel: React.FC<DevPanelProps> = ({ session, isExpanded }) => {
    const { phone } = session
    const state = useSyncExternalStore(phone.subscribe, () => phone.state)
    const renderButton = (
        label: string,
        onClick: () => void,
    ): React.ReactElement => (
        <button key={label} type="button" onClick={onClick}>
            {label}
        </button>
    )

    return (
        <details className="dev-panel" open={isExpanded}>
            <summary>Dev panel</summary>
            <label>
                Device{' '}
                <select
                    value={session.deviceName}
                    onChange={event => switchDevice(event.target.value)}>
                    {[DEFAULT_DEVICE_NAME, ...Object.keys(TEST_DEVICE_IDS)].map(
                        name => (
                            <option key={name}>{name}</option>
                        ),
                    )}
                </select>
            </label>
            {Object.entries(SWITCH_LABELS).map(([field, label]) => (
                <label key={field}>
                    <input
                        type="checkbox"
                        checked={state[field as keyof PhoneState] === true}
                        onChange={event =>
                            phone.update({ [field]: event.target.checked })
                        }
                    />{' '}
                    {label}
                </label>
            ))}
            <fieldset>
                <legend>Move the GPS fix {STEP_M} m</legend>
                {Object.entries(DIRECTIONS).map(([label, offset]) =>
                    renderButton(label, () =>
                        phone.update({
                            position: applyOffset(
                                state.position ?? DEMO_CENTER,
                                offset,
                            ),
                        }),
                    ),
                )}
                {renderButton('Lose the fix', () =>
                    phone.update({ position: null }),
                )}
            </fieldset>
            <fieldset>
                <legend>Advance the clock</legend>
                {Object.entries(CLOCK_STEPS).map(([label, seconds]) =>
                    renderButton(label, () => session.advanceClock(seconds)),
                )}
            </fieldset>
            <fieldset>
                <legend>
                    Fail the next request
                    {state.nextRequestFailure && ' (armed)'}
                </legend>
                {renderButton('Server error', () =>
                    phone.update({ nextRequestFailure: 'serverError' }),
                )}
                {renderButton('Timeout', () =>
                    phone.update({ nextRequestFailure: 'timeout' }),
                )}
            </fieldset>
            <fieldset>
                <legend>App</legend>
                {renderButton('Emit an alert', () =>
                    emitSampleAlert(
                        session.dependencies,
                        state.position ?? DEMO_CENTER,
                    ),
                )}
                {renderButton('Relaunch', () => location.reload())}
                {renderButton('Reinstall', session.reinstallApp)}
            </fieldset>
        </details>
    )
}

export default DevPanel
