// A WebKitGTK window for WebKitWebDriver, run by gjs. WebKit's own MiniBrowser is always private when it is driven.
/* global ARGV, imports */
imports.gi.versions.Gtk = '3.0'
imports.gi.versions.WebKit2 = '4.1'
const { Gtk, WebKit2 } = imports.gi
const [mode, width, height] = ARGV

Gtk.init(null)
const context = mode === 'private' ? WebKit2.WebContext.new_ephemeral() : WebKit2.WebContext.get_default()
const view = new WebKit2.WebView({ web_context: context, is_controlled_by_automation: true })
const frame = new Gtk.Window({ default_width: Number(width), default_height: Number(height) })
frame.add(view)
frame.show_all()

context.set_automation_allowed(true)
context.connect('automation-started', (_, session) => {
  const application = new WebKit2.ApplicationInfo()
  application.set_name('webkitWindow')
  session.set_application_info(application)
  session.connect('create-web-view', () => view)
})
view.load_uri('about:blank')
Gtk.main()
