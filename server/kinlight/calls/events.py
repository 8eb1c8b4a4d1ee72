from kinlight.realtime.events import EventRouter

events = EventRouter()
