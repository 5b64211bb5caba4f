// Speaks a message through a live region that is not drawn.
const region = document.createElement('div')
region.setAttribute('aria-live', 'polite')
region.id = 'announcements'
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)'
document.body.append(region)

export function announce(message: string): void {
  region.textContent = message
}
