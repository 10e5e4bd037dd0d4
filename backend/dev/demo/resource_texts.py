"""The text of the demo church's SOPs, in Markdown, and of its PDF."""

MEDICAL_EMERGENCY = """\
**If someone is unresponsive, not breathing normally or bleeding heavily, call 911 first.**

## First person there

1. Check that the area is safe.
2. Radio **"Medical"** and your location.
3. Point to one person to call 911 and another to bring the AED.
4. Give only the care that you are trained to give, and follow the dispatcher's instructions.

## Second person there

- Keep people back and clear a path for a stretcher.
- Send someone to the main entrance to meet the ambulance.
- Find a family member and stay with them.

## Where the AEDs are

- **Main Campus:** lobby, gym and children's wing
- **North Campus:** welcome desk

## Afterward

File an incident report before you leave, and restock anything that you used.
"""

MISSING_CHILD = """\
**Cover the doors first. Search second.**

1. Stay with the parent. Get the child's name, age, clothing and where they were last seen.
2. Radio **"Missing child"** with the description. Do not say the child's name on the radio.
3. Door posts watch every exit. The parking team watches the driveways.
4. Everyone else searches their own area, including restrooms, closets and the baptistry.
5. **Call 911 after 5 minutes**, or at once if anyone saw the child leave.

## When the child is found

- Two team members walk the child to the check-in desk.
- Match the parent's pickup tag before you release the child.
- The team leader radios **"All clear"** and files an incident report.
"""

EVACUATION = """\
**When the fire alarm sounds, everyone leaves. Never assume that it is a false alarm.**

1. The team leader calls 911 and meets the fire department at the main entrance.
2. Door posts open their exits and direct people to the **north parking lot**.
3. Help anyone who uses a wheelchair or walker. Do not use the elevator.
4. If it is safe, check the restrooms in your area and close each door behind you.
5. Radio your area as clear once you are outside.

## Children

Teachers take their classes out with the roster. Parents meet them at the **playground fence**.

## Going back in

Nobody goes back in until the fire department says so.
"""

RADIO_USE = """\
## Before your shift

- Sign out a radio and an earpiece.
- Do a radio check with the team leader on **channel 1**.

## Making a call

1. Press the button and wait one second.
2. Say who you want, then who you are: *"Team leader, this is Lobby."*
3. Use plain words and keep it short. Anyone nearby may hear you.

## Channels

- **1:** safety team
- **2:** parking
- **3:** children's ministry

When you hear **"Emergency traffic"**, stay off the radio unless you are part of the response.
"""

LOCKING_UP = """\
Always lock up in pairs.

1. Check that every child has been picked up.
2. Walk each hallway, restroom and classroom.
3. Check that the ovens and coffee makers are off.
4. Pull on every outside door from the outside.
5. Set the alarm and walk to your cars together.
"""

SEVERE_WEATHER_STEPS = [
    "Watch: the team leader follows the weather radio and unlocks the shelter rooms.",
    "Warning: stop the service and move everyone to the lower hallway.",
    "Keep people away from windows, the gym and the sanctuary.",
    "Teachers shelter with their classes and count every child.",
    "Stay in the shelter until the warning ends.",
]
