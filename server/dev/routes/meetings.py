"""Stand-in pages for the meeting service and the class provider."""

from html import escape

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

router = APIRouter(prefix="/dev", default_response_class=HTMLResponse)

REFUSED_PASSCODE = "wrong"
CLASSES = ("Chair yoga", "Watercolor for beginners", "Great American songs", "Armchair travel")


def render_page(heading: str, cards: tuple[str, ...], script: str = "") -> str:
    items = "".join(f"<li>{card}</li>" for card in cards)
    return f"""<!doctype html><html lang="en"><title>{escape(heading)}</title>
<style>
  body {{ margin: 0; padding: 24px; background: #1f2430; color: #fff; font: 28px sans-serif }}
  h1 {{ margin: 0 0 20px; font-size: 32px }}
  ul {{ display: grid; grid-template-columns: 1fr 1fr; gap: 16px; margin: 0; padding: 0 }}
  li {{ display: grid; place-items: center; height: 30vh; border-radius: 16px; background: #345 }}
</style>
<h1>{escape(heading)}</h1><ul>{items}</ul><script>{script}</script></html>"""


@router.get("/meeting")
async def get_meeting_page(id: str, passcode: str = "") -> str:
    if passcode == REFUSED_PASSCODE:
        return render_page("Incorrect passcode", ())
    script = "(window.ReactNativeWebView ?? parent).postMessage('kinlight:joined', '*')"
    return render_page(f"Stand-in meeting {id}", ("Dana", "Marcus", "Lily", "You"), script)


@router.get("/classes")
async def get_classes_page() -> str:
    return render_page("Stand-in class schedule", CLASSES)
